// For a header that changes often. Setting options would draw the whole stack again.
import {useRoute} from '@react-navigation/native';
import {action, observable} from 'mobx';
import {observer} from 'mobx-react';
import {useLayoutEffect} from 'react';
import BackButton from './back';
import {headerWith} from './header';

const byRoute = observable.map({}, {deep: false});
const fill = action((key, parts) => byRoute.set(key, parts));
const clear = action(key => byRoute.delete(key));

const Part = observer(
  ({route, name, children = null}) =>
    byRoute.get(route.key)?.[name] ?? children,
);

/** The options of a screen that renders a `LiveHeader`. */
export const liveHeaderOptions = ({route}) =>
  headerWith({
    left: (
      <Part route={route} name="left">
        <BackButton />
      </Part>
    ),
    title: <Part route={route} name="title" />,
    right: <Part route={route} name="right" />,
  });

export default function LiveHeader({left, title, right}) {
  const {key} = useRoute();
  useLayoutEffect(() => {
    fill(key, {left, title, right});
    return () => clear(key);
  }, [key, left, title, right]);
  return null;
}

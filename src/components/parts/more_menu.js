import {View} from 'react-native';
import {useViews} from '../app_context';
import {iconButtonStyle} from './button';
import Icon from './icon';

/** The platform's menu, for actions `{title, symbol, destructive, checked, run}`. */
export function ActionMenu({actions, ...props}) {
  const {Menu} = useViews();
  const offered = actions
    .filter(Boolean)
    .map((action, id) => ({...action, id}));
  return (
    <Menu actions={offered} onSelect={id => offered[id].run()} {...props} />
  );
}

export default function MoreMenu({
  label = 'More',
  icon = 'more',
  color,
  size,
  ...props
}) {
  return (
    <ActionMenu label={label} {...props}>
      <View style={iconButtonStyle}>
        <Icon name={icon} color={color} size={size} />
      </View>
    </ActionMenu>
  );
}

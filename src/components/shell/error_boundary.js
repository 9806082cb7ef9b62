import {Component} from 'react';
import {AppContext} from '../app_context';
import Button from '../parts/button';
import EmptyState from '../parts/empty_state';
import ErrorList, {ShareLogButton} from '../settings/error_list';
import Screen from './screen';

const CONTEXT = 'Showing a screen';

/** Keeps an error in one screen from blanking the app. React needs a class here. */
export default class ErrorBoundary extends Component {
  static contextType = AppContext;

  static getDerivedStateFromError = () => ({hasCrashed: true});

  state = {hasCrashed: false, entries: []};

  async componentDidCatch(error) {
    const {diagnostics, services} = this.context.store;
    diagnostics.record({name: 'screen_crashed'});
    await services.log.record(CONTEXT, error);
    const entries = await services.log.read();
    this.setState({
      entries: entries.filter(it => it.context === CONTEXT).slice(0, 1),
    });
  }

  render() {
    const {navigation, children} = this.props;
    if (!this.state.hasCrashed) {
      return children;
    }
    return (
      <Screen>
        <EmptyState
          icon="warning"
          color="rust"
          title="Something went wrong"
          message="This screen could not be shown. Your notes are not affected.">
          {navigation.canGoBack() && (
            <Button title="Go back" onPress={() => navigation.goBack()} />
          )}
          <Button
            title="Try again"
            kind="plain"
            onPress={() => this.setState({hasCrashed: false})}
          />
          <ShareLogButton kind="plain" />
          <ErrorList entries={this.state.entries} />
        </EmptyState>
      </Screen>
    );
  }
}

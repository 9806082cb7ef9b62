import {Component} from 'react';
import {AppContext} from '../app_context';
import Button from '../parts/button';
import EmptyState from '../parts/empty_state';

/** Keeps a fault in one screen from blanking the app. React needs a class here. */
export default class ErrorBoundary extends Component {
  static contextType = AppContext;

  static getDerivedStateFromError = () => ({hasCrashed: true});

  state = {hasCrashed: false};

  componentDidCatch() {
    this.context.store.diagnostics.record({name: 'screen_crashed'});
  }

  render() {
    const {navigation, children} = this.props;
    if (!this.state.hasCrashed) {
      return children;
    }
    return (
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
      </EmptyState>
    );
  }
}

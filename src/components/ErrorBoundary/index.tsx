import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {translate} from 'i18n';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Offers Retry after a render error, which would otherwise close the app. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          icon="alert-circle-outline"
          title={translate('common.errors.crashTitle')}
          message={translate('common.errors.crashMessage')}
          action={{
            label: translate('common.retry'),
            onPress: () => this.setState({hasError: false}),
          }}
        />
      </Screen>
    );
  }
}

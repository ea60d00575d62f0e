import { Component } from 'react';
import { i18n } from '../lib/i18n';
import { Button } from './Button';
import { Empty } from './QueryStates';
import { Screen } from './Screen';

/** Keeps one screen's failure, such as code that could not be fetched offline, from blanking the whole app. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen title={this.props.title}>
        <Empty
          icon="alert-circle-outline"
          title={i18n.t('common.screenFailed')}
          hint={i18n.t('common.screenFailedHint')}
        >
          <Button title={i18n.t('common.retry')} onPress={() => this.setState({ hasFailed: false })} />
        </Empty>
      </Screen>
    );
  }
}

import {Component} from 'react';
import {useLocale} from '../i18n/useLocale';
import {EmptyState} from './EmptyState';

function Crashed({onRetry}) {
  const {t} = useLocale();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.crashTitle')}
      text={t('common.crashText')}
      actionTitle={t('common.retry')}
      onAction={onRetry}
    />
  );
}

export class ErrorBoundary extends Component {
  state = {crashed: false};

  static getDerivedStateFromError() {
    return {crashed: true};
  }

  render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({crashed: false})} />
    ) : (
      this.props.children
    );
  }
}

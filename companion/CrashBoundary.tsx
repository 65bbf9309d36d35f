import { CircleAlert } from 'lucide-react';
import { Component, type ReactNode } from 'react';
import { currentWords } from '@/i18n/use-words';
import { Button } from './kit/Button';
import { EmptyState } from './kit/EmptyState';

export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError = (): { crashed: boolean } => ({ crashed: true });

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { action, ...notice } = currentWords().common.crashed;
    return (
      <main className="grid min-h-screen place-content-center">
        <EmptyState icon={CircleAlert} {...notice} />
        <Button large look="primary" label={action} onClick={() => this.setState({ crashed: false })} />
      </main>
    );
  }
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { currentWords } from '@/i18n/use-words';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { withdrawQuestion } from '@/ui/overlays/confirm';
import { closeSheet } from '@/ui/overlays/sheet';
import { Screen } from '@/ui/Screen';

/** Drafts are held above this boundary, so they are still saved when a screen fails to draw. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  componentDidCatch(): void {
    closeSheet();
    withdrawQuestion();
  }

  render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    const { title, message, action } = currentWords().common.crashed;
    return (
      <Screen>
        <EmptyState alone icon={CircleAlert} title={title} message={message}>
          <Button label={action} onPress={() => this.setState({ crashed: false })} />
        </EmptyState>
      </Screen>
    );
  }
}

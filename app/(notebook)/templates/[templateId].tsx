import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { TemplateEditorScreen } from '@/templates/TemplateEditorScreen';

export default function TemplateRoute(): ReactNode {
  const { templateId } = useLocalSearchParams<{ templateId: string }>();
  return <TemplateEditorScreen key={templateId} templateId={templateId} />;
}

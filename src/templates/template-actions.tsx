import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { Notebook } from '@/db/notebook';
import type { Template } from '@/db/schema';
import { currentWords } from '@/i18n/use-words';
import { TextPrompt } from '@/ui/forms/TextPrompt';
import { confirm } from '@/ui/overlays/confirm';
import { openMenu } from '@/ui/overlays/menu';
import { openSheet } from '@/ui/overlays/sheet';
import { showToast } from '@/ui/overlays/toast';
import { DEFAULT_TEMPLATES } from './default-templates';
import {
  addTemplate,
  deleteTemplate,
  duplicateTemplate,
  restoreDefaultTemplates,
  TEMPLATE_NAME_LIMIT,
} from './template-queries';

export function editTemplate(id: string): void {
  router.push(`/templates/${id}`);
}

export async function askForNewTemplate(notebook: Notebook): Promise<void> {
  const { templates, common } = currentWords();
  const id = await openSheet<string>({
    title: templates.new,
    render: (close) => (
      <TextPrompt
        label={templates.editor.name}
        limit={TEMPLATE_NAME_LIMIT}
        submitLabel={common.continue}
        onSubmit={async (name) => close(await addTemplate(notebook, name))}
      />
    ),
  });
  if (id) editTemplate(id);
}

export function showTemplateOptions(notebook: Notebook, template: Template): Promise<void> {
  const words = currentWords();
  const { templates, common } = words;
  return openMenu({
    title: template.name,
    actions: [
      { label: common.edit, icon: Pencil, run: () => editTemplate(template.id) },
      {
        label: templates.duplicate,
        icon: Copy,
        run: async () => editTemplate(await duplicateTemplate(notebook, template, words)),
      },
      {
        label: common.delete,
        icon: Trash,
        danger: true,
        run: async () => showToast(templates.deleted, { undo: await deleteTemplate(notebook, template.id) }),
      },
    ],
  });
}

/** Asks only if an edit would be lost. */
export async function askToRestoreDefaults(notebook: Notebook, templates: readonly Template[]): Promise<void> {
  const { restore } = currentWords().templates;
  const losesEdits = templates.some(({ id, edited }) => edited && DEFAULT_TEMPLATES.some((each) => each.id === id));
  if (losesEdits && !(await confirm({ ...restore.question, danger: true }))) return;
  await restoreDefaultTemplates(notebook);
  showToast(restore.done);
}

import { valibotResolver } from '@hookform/resolvers/valibot';
import { router, useNavigation } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';

import { useServices } from '../../hooks/appContext';
import { useWorkspace } from '../../hooks/useWorkspace';
import { SAVE_FAILED_MESSAGE } from '../../lib/messages';
import type { Workspace } from '../../lib/models/workspace';
import { workspaceNameSchema } from '../../lib/workspaceNames';
import { DuplicateNameError } from '../../services/repository/errors';
import { AppText } from '../ui/AppText';
import { FormSheet } from '../ui/FormSheet';
import { QueryFallback } from '../ui/QueryFallback';
import { TextField } from '../ui/TextField';

const formSchema = v.object({ name: workspaceNameSchema });
type FormValues = v.InferOutput<typeof formSchema>;

/** Renames `workspace`, or creates and opens a workspace when it is null. */
export function WorkspaceNameSheet({ workspace }: { workspace: Workspace | null }): ReactElement {
  const { repository } = useServices();
  const navigation = useNavigation();
  const {
    control,
    handleSubmit,
    setError,
    formState: { errors, isSubmitting },
  } = useForm<FormValues>({
    defaultValues: { name: workspace?.name ?? '' },
    resolver: valibotResolver(formSchema),
  });
  const title = workspace ? 'Rename workspace' : 'New workspace';

  async function saveName({ name }: FormValues): Promise<void> {
    try {
      if (workspace) {
        await repository.renameWorkspace(workspace.id, name);
        navigation.goBack();
      } else {
        const { id } = await repository.createWorkspace(name);
        router.replace(`/workspaces/${id}`);
      }
    } catch (error) {
      if (error instanceof DuplicateNameError) setError('name', { message: 'Name already used' });
      else setError('root', { message: SAVE_FAILED_MESSAGE });
    }
  }

  function submitForm(): void {
    if (!isSubmitting) void handleSubmit(saveName)();
  }

  return (
    <FormSheet
      accessibilityLabel={title}
      saveError={errors.root?.message}
      onSave={submitForm}
      onCancel={navigation.goBack}
    >
      <AppText role="heading" variant="sheetTitle">
        {title}
      </AppText>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="A topic you are researching"
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}

export function RenameWorkspaceSheet({ workspaceId }: { workspaceId: string }): ReactElement {
  const query = useWorkspace(workspaceId);
  if (!query.data) return <QueryFallback query={query} subject="this workspace" />;
  return <WorkspaceNameSheet workspace={query.data} />;
}

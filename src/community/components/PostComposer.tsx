import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSessionUser } from '@/api/session';
import { openSignIn, requireMember } from '@/auth/guard';
import type { PostParent } from '@/community/types';
import { MAX_TEXT_LENGTH, postFormSchema } from '@/community/validation';
import { postWrite } from '@/community/writes';
import { enqueueWrite } from '@/sync/actions';
import { showUnsavedToast } from '@/sync/feedback';
import { useDraft } from '@/sync/hooks/useDraft';
import { BottomBar, Button, Composer, playSuccessHaptic } from '@/ui';

const KEY_PREFIXES = { group: 'feed', thread: 'thread' } as const;

interface PostComposerProps {
  parent: PostParent;
  parentName: string;
  membershipEntryId?: string;
  /** Defaults to `parent.parentId`. Keeps a draft when an unsent thread gets its server id. */
  draftId?: string;
  onQueued?: () => void;
}

function MemberComposer({
  parent,
  parentName,
  membershipEntryId,
  draftId = parent.parentId,
  onQueued,
}: PostComposerProps) {
  const { t } = useTranslation('community', { keyPrefix: KEY_PREFIXES[parent.parentType] });
  const form = useForm({ resolver: zodResolver(postFormSchema), defaultValues: { text: '' } });
  const { field } = useController({ control: form.control, name: 'text' });
  const draft = useDraft(form, `post:${parent.parentType}:${draftId}`);

  async function enqueuePost({ text }: { text: string }) {
    try {
      await enqueueWrite(postWrite, { ...parent, parentName, membershipEntryId, text }, { draft });
    } catch {
      return showUnsavedToast();
    }
    form.reset({ text: '' });
    playSuccessHaptic();
    onQueued?.();
  }

  return (
    <Composer
      value={field.value}
      onChangeText={field.onChange}
      onSend={() => requireMember(form.handleSubmit(enqueuePost))}
      placeholder={t('placeholder')}
      sendLabel={t('send')}
      characterLimit={MAX_TEXT_LENGTH}
      isSending={form.formState.isSubmitting}
    />
  );
}

export function PostComposer(props: PostComposerProps) {
  const { t } = useTranslation('community', { keyPrefix: KEY_PREFIXES[props.parent.parentType] });
  if (useSessionUser()) return <MemberComposer {...props} />;
  return (
    <BottomBar>
      <Button label={t('signIn')} variant="tint" onPress={openSignIn} />
    </BottomBar>
  );
}

import type { HandedLink, Invite } from '@branchline/domain/people/records';
import { INVITE_DAYS } from '@branchline/domain/people/rules';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/notice';
import { LinkHandover } from './link-handover';

/** What became of an invite that was just sent. */
export function InviteOutcome({ invite: { email, emailed, url } }: { invite: Invite & HandedLink }): ReactElement {
  const life = `It works once, for ${INVITE_DAYS} days.`;
  if (url) return <LinkHandover label="Invite link" url={url} note={`Pass this link on to ${email}. ${life}`} />;
  if (emailed) return <Notice tone="good" message={`A link is on its way to ${email}. ${life}`} />;
  return <Notice message="In the demo an invite is listed, but never sent." />;
}

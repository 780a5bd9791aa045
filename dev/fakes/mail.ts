import type { MailDraft } from '@wakaba/mobile/src/platform/mail';

import type { Scenarios } from '../scenarios';

export function createFakeMail(scenarios: Scenarios) {
  const drafts: MailDraft[] = [];
  return {
    drafts,
    canComposeMail: async () => !scenarios.has('noMailAccount'),
    composeMail: async (draft: MailDraft) => void drafts.push(draft),
  };
}

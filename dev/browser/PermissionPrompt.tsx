import type { ReactElement } from 'react';

import { SystemSheet } from '@/dev/components/SystemSheet';
import type { SystemPrompt } from '@/dev/phone/permissions';
import type { AccessTopic } from '@/types/access';

import { phone } from './browser-phone';

const REQUESTS: Record<AccessTopic, { verb: string; detail: string }> = {
  notifications: { verb: 'send notifications', detail: 'They may include alerts and sounds.' },
  silentMode: { verb: 'send critical alerts', detail: 'They play a sound even when the phone is muted.' },
  exactAlarms: { verb: 'set alarms and reminders', detail: 'This lets it act at an exact time.' },
  fullScreen: { verb: 'use the full screen', detail: 'It can then appear while the phone is locked.' },
  alarmVolume: { verb: 'ring at full volume', detail: 'This turns the alarm volume up.' },
  battery: { verb: 'run in the background', detail: 'Battery saving will not stop it.' },
  motion: { verb: 'count your steps', detail: 'It can then read your motion and fitness activity.' },
};

export function PermissionPrompt({ prompt }: { prompt: SystemPrompt }): ReactElement {
  const { verb, detail } = REQUESTS[prompt.topic];
  return (
    <SystemSheet
      source={prompt.inSettings ? 'Phone settings' : 'Permission'}
      title={`Allow Sunfetch to ${verb}?`}
      message={detail}
      buttons={[
        { title: 'Allow', onPress: () => phone.answerPrompt(true) },
        { title: 'Don’t allow', onPress: () => phone.answerPrompt(false) },
      ]}
    />
  );
}

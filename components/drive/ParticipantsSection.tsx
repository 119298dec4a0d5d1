import { useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { FieldError } from '@/components/ui/FieldError';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { MenuRow } from '@/components/ui/MenuRow';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Tag } from '@/components/ui/Tag';
import { TextField } from '@/components/ui/TextField';
import { TitleAndDetail } from '@/components/ui/TitleAndDetail';
import { Working } from '@/components/ui/Working';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { writeJoinLink } from '@/formats/drive/joinLink';
import { joinMessage } from '@/formats/linkMessage';
import { useAttempt } from '@/hooks/feedback/useAttempt';
import { useSay } from '@/hooks/feedback/useSay';
import { useProject } from '@/hooks/project/useProject';
import { useParticipants } from '@/hooks/sharing/useParticipants';
import { useServices } from '@/hooks/useApp';
import { themedStyles } from '@/hooks/useTheme';
import { isOwner } from '@/stores/sync/status';
import type { DriveState } from '@/types/sync.types';

interface ParticipantsSectionProps {
  projectId: string;
  drive: DriveState;
}

export function ParticipantsSection({ projectId, drive }: ParticipantsSectionProps) {
  const styles = useStyles();
  const { settings } = useProject();
  const { links } = useServices();
  const say = useSay();
  const attempt = useAttempt();
  const { participants, problem, load, invite, remove } = useParticipants(projectId);
  const [email, setEmail] = useState('');

  async function sendInvitation() {
    if (!(await invite(email))) return;
    setEmail('');
    say('Invited. Now send them the join link.');
  }

  return (
    <Section title="Drive participants">
      <Panel isFlush>
        {!participants && !problem && <Working label="Asking Google Drive…" />}
        {!participants && problem && (
          <ActionButton look="text" label="Load participants" onPress={load} />
        )}
        {participants?.map((participant) => (
          <Line key={participant.permissionId} gap={SPACE.inset} style={styles.participant}>
            <View aria-hidden style={styles.initial}>
              <Label kind="title" ink="onNavy" isChrome>
                {[...participant.name][0]?.toUpperCase()}
              </Label>
            </View>
            <TitleAndDetail title={participant.name} detail={participant.email} />
            {participant.role === 'owner' && <Tag label="Owner" />}
            {participant.role !== 'owner' && isOwner(drive) && (
              <GlyphButton
                icon="close"
                label={`Remove ${participant.name}`}
                onPress={() => remove(participant)}
              />
            )}
          </Line>
        ))}
      </Panel>
      {isOwner(drive) && (
        <Line>
          <View style={fill}>
            <TextField
              label="E-mail address"
              placeholder="Their Google e-mail"
              inputMode="email"
              autoCapitalize="none"
              autoCorrect={false}
              value={email}
              onChangeText={setEmail}
            />
          </View>
          <ActionButton label="Invite" onPress={sendInvitation} style={styles.invite} />
        </Line>
      )}
      <FieldError message={problem} />
      <Panel isFlush>
        <MenuRow
          icon="link"
          label="Send join link"
          detail="It works only for people who are invited and have Premium"
          onPress={() =>
            attempt(
              () => links.shareText(joinMessage(settings.name, writeJoinLink(drive))),
              "The link couldn't be sent.",
            )
          }
        />
      </Panel>
    </Section>
  );
}

const useStyles = themedStyles((palette) => ({
  participant: { paddingHorizontal: SPACE.inset, paddingVertical: SPACE.cards },
  initial: {
    width: 36,
    height: 36,
    borderRadius: CORNER.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.navy,
  },
  invite: { minHeight: SIZE.field, borderRadius: CORNER.field },
}));

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/layout/Sheet';
import { PersonChips } from '@/components/people/PersonChips';
import { DrawingPreview } from '@/components/share/DrawingPreview';
import { PeriodToggle } from '@/components/share/PeriodToggle';
import { ActionButton } from '@/components/ui/ActionButton';
import { BlankSlate } from '@/components/ui/BlankSlate';
import { Label } from '@/components/ui/Label';
import { fill } from '@/components/ui/Line';
import { Notice } from '@/components/ui/Notice';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { Working } from '@/components/ui/Working';
import { useProject } from '@/hooks/project/useProject';
import { useSentUpdates } from '@/hooks/sharing/useSentUpdates';
import { useUpdate } from '@/hooks/sharing/useUpdate';
import { useGate, useHasFeature } from '@/hooks/tiers/useTier';
import { distinctPeople, peopleOn } from '@/planning/people/names';
import { needsTellingText, recipientKey } from '@/planning/updates/sent';

export function SendUpdateSheet() {
  const project = useProject();
  const gate = useGate();
  const canSendPictures = useHasFeature('pictures');
  const [person, setPerson] = useState(project.personFilter?.person);
  const [weeks, setWeeks] = useState<number>();
  const sent = useSentUpdates(project, person);
  const { text, drawing, viewRef, sendText, sendPicture } = useUpdate(project, person, weeks, sent);
  // Those who need telling come first, and keep their places once they have been told.
  const namesToTell = sent.toTellAtOpening.filter((name) => name !== undefined);
  const people = distinctPeople([...namesToTell, ...peopleOn(project.tasks)]);
  const needsTelling = sent.toTell.map(recipientKey).includes(recipientKey(person));

  const picturePreview = (
    <Section key="picture" title="Picture" feature="pictures">
      <View style={styles.picture}>
        <DrawingPreview label="The picture, as it will be sent" drawing={drawing} ref={viewRef} />
      </View>
    </Section>
  );
  const textPreview = (
    <Section key="text" title="Text">
      <Panel>
        <Label>{text}</Label>
      </Panel>
    </Section>
  );

  return (
    <Sheet
      title="Send an update"
      isTall
      status={
        sent.isJustSent && (
          <Notice
            icon="check"
            tone="success"
            title={`Marked as sent to ${person ?? 'everyone'}`}
            detail={
              needsTelling
                ? 'Some changes were not in it. The next text will list them.'
                : undefined
            }
          >
            <ActionButton look="text" label="Undo" onPress={sent.undo} />
          </Notice>
        )
      }
      footer={
        <>
          <ActionButton
            look="plain"
            label="Send text"
            disabled={!sent.isLoaded}
            onPress={() => gate('textUpdates', sendText)}
            style={fill}
          />
          <ActionButton
            label="Send picture"
            disabled={!sent.isLoaded}
            onPress={() => gate('pictures', sendPicture)}
            style={fill}
          />
        </>
      }
    >
      {sent.problem && (
        <BlankSlate
          icon="warning"
          tone="danger"
          title="The update isn't ready"
          detail={sent.problem}
        />
      )}
      {!sent.isLoaded && !sent.problem && <Working label="Preparing the update" />}
      {sent.isLoaded && (
        <>
          {people.length > 0 && (
            <PersonChips
              people={people}
              chosen={person}
              onChoose={setPerson}
              toTell={sent.toTell}
            />
          )}
          {sent.toTell.length > 0 && (
            <Label kind="caption" ink="warning">
              {needsTellingText(sent.toTell)}
            </Label>
          )}
          <PeriodToggle weeks={weeks} onChange={setWeeks} />
          {canSendPictures ? [picturePreview, textPreview] : [textPreview, picturePreview]}
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // On a tablet, it is shown at the size at which a phone will show it.
  picture: { width: '100%', maxWidth: 410, alignSelf: 'center' },
});

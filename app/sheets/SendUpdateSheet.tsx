import { useState } from 'react';

import { Sheet } from '@/components/layout/Sheet';
import { PersonChips } from '@/components/people/PersonChips';
import { DrawingPreview } from '@/components/share/DrawingPreview';
import { PeriodToggle } from '@/components/share/PeriodToggle';
import { ActionButton } from '@/components/ui/ActionButton';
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
import { alphabetical, distinctPeople, includesPerson, peopleOn } from '@/planning/people/names';

export function SendUpdateSheet() {
  const project = useProject();
  const gate = useGate();
  const canSendPictures = useHasFeature('pictures');
  const [person, setPerson] = useState(project.personFilter?.person);
  const [weeks, setWeeks] = useState<number>();
  const sent = useSentUpdates(project, person);
  const { text, drawing, viewRef, sendText, sendPicture } = useUpdate(project, person, weeks, sent);
  // Those who had to be told come first, even if they have no task left, and keep their places.
  const people = distinctPeople([...alphabetical(sent.untoldAtFirst), ...peopleOn(project.tasks)]);
  const isUntold = person !== undefined && includesPerson(sent.untold, person);

  const picturePreview = (
    <Section key="picture" title="Picture" feature="pictures">
      <DrawingPreview label="The picture, as it will be sent" drawing={drawing} ref={viewRef} />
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
        sent.latest !== sent.earlier && (
          <Notice
            icon="check"
            tone="success"
            title={`Marked as sent to ${person ?? 'everyone'}`}
            detail={isUntold ? 'Some changes were not in it, and wait for a text.' : undefined}
          >
            <ActionButton look="link" label="Undo" onPress={() => sent.remember(sent.earlier)} />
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
      {sent.isLoaded ? (
        <>
          {people.length > 0 && (
            <PersonChips
              people={people}
              chosen={person}
              onChoose={setPerson}
              untold={sent.untold}
            />
          )}
          {sent.untold.length > 0 && (
            <Label kind="caption" ink="warning">
              Needs telling: {alphabetical(sent.untold).join(', ')}
            </Label>
          )}
          <PeriodToggle weeks={weeks} onChange={setWeeks} />
          {canSendPictures ? [picturePreview, textPreview] : [textPreview, picturePreview]}
        </>
      ) : (
        <Working label="Preparing the update" />
      )}
    </Sheet>
  );
}

import { ActionButton } from '@/components/ui/ActionButton';
import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { PillToggle } from '@/components/ui/PillToggle';
import { Tappable } from '@/components/ui/Tappable';
import { ZOOMS } from '@/constants/chart';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { VIEW_MODES } from '@/constants/viewModes';
import { glide, type Scroll } from '@/hooks/chart/useViewport';
import { useStores } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useDateText';
import { useView } from '@/hooks/useProject';
import { bordered, themedStyles } from '@/hooks/useTheme';

interface ViewControlsProps {
  projectId: string;
  scroll: Scroll;
}

export function ViewControls({ projectId, scroll }: ViewControlsProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { views } = useStores();
  const today = useToday();
  const mode = useView(projectId, (view) => view.mode);
  const zoom = useView(projectId, (view) => view.zoom);
  const label = VIEW_MODES.find(({ value }) => value === mode)?.label;

  return (
    <Line>
      <Tappable
        aria-label={`View: ${label}`}
        onPress={() => navigation.navigate('ViewMenu', { projectId })}
        style={styles.viewButton}
      >
        <Label kind="control" isChrome>
          {label}
        </Label>
        <Glyph name="down" />
      </Tappable>
      {mode === 'gantt' && (
        <>
          <PillToggle
            label="Zoom"
            options={ZOOMS}
            value={zoom}
            onChange={(value) => views.getState().change(projectId, { zoom: value })}
            style={fill}
          />
          <ActionButton
            look="small"
            label="Today"
            onPress={() => glide(scroll.middleDay, today + 0.5)}
          />
        </>
      )}
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  viewButton: {
    ...bordered(palette, CORNER.field),
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.cards,
    paddingRight: SPACE.xs,
  },
}));

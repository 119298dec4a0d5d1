import { CatchUpPill } from '@/components/catchUp/CatchUpPill';
import { ActionButton } from '@/components/ui/ActionButton';
import { Glyph } from '@/components/ui/Glyph';
import { Label } from '@/components/ui/Label';
import { Line, fill } from '@/components/ui/Line';
import { PillToggle } from '@/components/ui/PillToggle';
import { Tappable } from '@/components/ui/Tappable';
import { ZOOMS } from '@/constants/chart';
import { CORNER, SIZE, SPACE } from '@/constants/theme';
import { VIEW_MODES } from '@/constants/viewModes';
import { useView } from '@/hooks/project/useProject';
import { useActions } from '@/hooks/useApp';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { bordered, themedStyles } from '@/hooks/useTheme';
import { useWindowLayout } from '@/hooks/useWindowLayout';

interface ViewControlsProps {
  projectId: string;
  onToday(): void;
}

export function ViewControls({ projectId, onToday }: ViewControlsProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { changeView } = useActions();
  const { isCramped } = useWindowLayout();
  const mode = useView(projectId, (view) => view.mode);
  const zoom = useView(projectId, (view) => (view.pinchedWidth === null ? view.zoom : null));
  const isSelecting = useView(projectId, (view) => Boolean(view.selection));
  const { label, icon } = VIEW_MODES.find(({ value }) => value === mode)!;
  const isIconOnly = isCramped && mode === 'gantt';

  return (
    <Line gap={isCramped ? SPACE.xs : SPACE.sm}>
      <Tappable
        aria-label={`View: ${label}`}
        onPress={() => navigation.navigate('ViewMenu', { projectId })}
        style={[styles.viewButton, !isIconOnly && styles.withLabel]}
      >
        {isIconOnly ? (
          <Glyph name={icon} />
        ) : (
          <>
            <Label kind="control" isChrome>
              {label}
            </Label>
            <Glyph name="down" />
          </>
        )}
      </Tappable>
      {mode === 'gantt' && (
        <>
          <PillToggle
            label="Zoom"
            options={ZOOMS}
            value={zoom ?? undefined}
            onChange={(value) => changeView(projectId, { zoom: value, pinchedWidth: null })}
            style={fill}
          />
          <ActionButton look="small" label="Today" onPress={onToday} />
        </>
      )}
      {mode === 'list' && !isSelecting && <CatchUpPill projectId={projectId} />}
    </Line>
  );
}

const useStyles = themedStyles((palette) => ({
  viewButton: {
    ...bordered(palette, CORNER.field),
    minWidth: SIZE.target,
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  withLabel: { paddingLeft: SPACE.cards, paddingRight: SPACE.xs },
}));

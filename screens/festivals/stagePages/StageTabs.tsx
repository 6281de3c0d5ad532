import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { Touchable } from '../../../components/controls/Touchable';
import { SelectionScroller } from '../../../components/festivals/SelectionScroller';
import { formatStageName } from '../../../formatters/timetable';
import { AppText } from '../../../theme/AppText';
import { COMPACT_MAX_FONT_SCALE, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { getStageColor } from '../../../theme/themes';
import type { FestivalDay } from '../useFestivalDay';

interface StageTabProps {
  stage: string;
  stageIndex: number;
  label: string;
  isSelected: boolean;
  onSelect: (stage: string) => void;
}

const StageTab = memo(function StageTab({
  stage,
  stageIndex,
  label,
  isSelected,
  onSelect,
}: StageTabProps): ReactElement {
  return (
    <Tab role="tab" aria-selected={isSelected} onPress={() => onSelect(stage)}>
      <AppText
        variant="bodyStrong"
        color={isSelected ? 'textPrimary' : 'textSecondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
      {isSelected && <Underline $stageIndex={stageIndex} />}
    </Tab>
  );
});

interface StageTabsProps {
  day: FestivalDay;
  selectedIndex: number;
  onStageChange: (stage: string) => void;
}

export function StageTabs({ day, selectedIndex, onStageChange }: StageTabsProps): ReactElement {
  return (
    <SelectionScroller role="tablist" selectedIndex={selectedIndex} gap={24}>
      {day.lineups.map(({ stage, stageIndex }, index) => (
        <StageTab
          key={stage}
          stage={stage}
          stageIndex={stageIndex}
          label={formatStageName(stage, day.festival)}
          isSelected={index === selectedIndex}
          onSelect={onStageChange}
        />
      ))}
    </SelectionScroller>
  );
}

const Tab = styled(Touchable)`
  min-width: ${MIN_TARGET_SIZE}px;
  max-width: 240px;
  min-height: ${MIN_TARGET_SIZE}px;
  justify-content: center;
`;

const Underline = styled.View<{ $stageIndex: number }>`
  position: absolute;
  bottom: 0;
  width: 100%;
  height: 3px;
  background-color: ${({ theme, $stageIndex }) => getStageColor(theme, $stageIndex)};
`;

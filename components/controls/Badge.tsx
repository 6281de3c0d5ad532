import { use, type ReactElement } from 'react';
import styled from 'styled-components/native';
import { AppText } from '../../theme/AppText';
import { COMPACT_MAX_FONT_SCALE, RADIUS } from '../../theme/metrics';
import { Row } from '../../theme/primitives';
import type { ColorName } from '../../theme/themes';
import { Icon, type IconName } from './Icon';
import { IsOnArtworkContext } from './IconButton';

const TONES = {
  neutral: { background: 'surfaceRaised', text: 'textPrimary' },
  accent: { background: 'accent', text: 'onAccent' },
  warning: { background: 'warningSurface', text: 'warning' },
  error: { background: 'surfaceRaised', text: 'error' },
  scrim: { background: 'scrim', text: 'onScrim' },
} satisfies Record<string, Record<'background' | 'text', ColorName>>;

export interface BadgeProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
}

export function Badge({ label, icon, tone = 'neutral' }: BadgeProps): ReactElement {
  const { background, text } = TONES[tone];
  const maxFontScale = use(IsOnArtworkContext) ? COMPACT_MAX_FONT_SCALE : undefined;
  return (
    <Container $gap={4} $background={background}>
      {icon && <Icon name={icon} size={14} color={text} />}
      <AppText variant="badge" color={text} maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
    </Container>
  );
}

const Container = styled(Row)<{ $background: ColorName }>`
  align-self: flex-start;
  max-width: 100%;
  padding: 3px 7px;
  border-radius: ${RADIUS.control}px;
  background-color: ${({ theme, $background }) => theme.colors[$background]};
`;

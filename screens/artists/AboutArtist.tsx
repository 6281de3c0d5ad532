import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { Touchable } from '../../components/controls/Touchable';
import { PageFooter } from '../../components/states/PageFooter';
import { Skeleton, SkeletonBlock, SkeletonLines } from '../../components/states/skeletons';
import { getLoadable } from '../../hooks/useEntities';
import type { Artist } from '../../services/api/types';
import { catalogApi } from '../../store/api/catalogApi';
import { AppText } from '../../theme/AppText';
import { SCREEN_MARGIN } from '../../theme/metrics';
import { Card, Column, Inset } from '../../theme/primitives';

const COLLAPSED_LINE_COUNT = 3;
/** About four lines, so that "More" always has something to reveal. */
const MAX_UNCOLLAPSED_LENGTH = 200;

function Bio({ bio }: Pick<Artist, 'bio'>): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsible = bio.length > MAX_UNCOLLAPSED_LENGTH;
  const text = (
    <AppText
      variant="caption"
      color="textSecondary"
      numberOfLines={isCollapsible && !isExpanded ? COLLAPSED_LINE_COUNT : undefined}
    >
      {bio}
    </AppText>
  );
  return (
    <Inset>
      {isCollapsible ? (
        <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
          {text}
          <AppText variant="captionStrong" color="accent">
            {isExpanded ? 'Less' : 'More'}
          </AppText>
        </Touchable>
      ) : (
        text
      )}
    </Inset>
  );
}

function Members({ members }: Pick<Artist, 'members'>): ReactElement {
  return (
    <ScrollView
      horizontal
      role="list"
      aria-label="Members"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.members}
    >
      {members.map((member, index) => (
        <MemberCard key={index} role="listitem" accessible>
          <AppText variant="bodyStrong">{member.name}</AppText>
          {member.role ? (
            <AppText variant="caption" color="textSecondary">
              {member.role}
            </AppText>
          ) : null}
        </MemberCard>
      ))}
    </ScrollView>
  );
}

/** The bio and members, which sync does not carry. */
export function AboutArtist({ artistId }: { artistId: string }): ReactElement {
  const loadable = getLoadable(catalogApi.useGetArtistQuery(artistId));
  if (loadable.status === 'loading') {
    return (
      <Skeleton>
        <SkeletonLines />
        <SkeletonBlock height={66} />
      </Skeleton>
    );
  }
  if (loadable.status !== 'ready') {
    return (
      <PageFooter
        subject="the bio and members"
        pages={{ status: 'error', retry: loadable.retry }}
      />
    );
  }
  const { bio, members } = loadable.entity;
  return (
    <Column $gap={12}>
      {bio ? <Bio bio={bio} /> : null}
      {members.length > 0 && <Members members={members} />}
    </Column>
  );
}

const MemberCard = styled(Card)`
  min-width: 104px;
  max-width: 240px;
`;

const styles = StyleSheet.create({ members: { gap: 8, paddingHorizontal: SCREEN_MARGIN } });

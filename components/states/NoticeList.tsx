import type { ReactElement } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { dismissNotice, selectNotices, type Notice } from '../../store/noticesSlice';
import { AppText } from '../../theme/AppText';
import { TextButton } from '../controls/buttons';
import { InsetWarningCard } from './WarningCard';
import { showToast } from './toasts';

function NoticeCard({ id, title, message, typedText }: Notice): ReactElement {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  return (
    <InsetWarningCard
      role="alert"
      title={title}
      message={message}
      onDismiss={() => dispatch(dismissNotice(id))}
    >
      {typedText ? (
        <>
          <AppText variant="caption" color="textSecondary" selectable>
            {typedText}
          </AppText>
          <TextButton
            label="Copy what you typed"
            color="warning"
            onPress={() => void system.copyText(typedText).then(() => showToast('Copied'))}
          />
        </>
      ) : null}
    </InsetWarningCard>
  );
}

/** Every notice that the member has not dismissed. Put it inside scrolling content. */
export function NoticeList(): ReactElement[] {
  return useAppSelector(selectNotices).map(notice => <NoticeCard key={notice.id} {...notice} />);
}

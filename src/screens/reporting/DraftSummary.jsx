import { AppText, Column, Row, StatusPill } from '../../components';
import { formatRelativeTime } from '../../utils/dates';

/** The top of a draft's card. `status` is the result of `describeDraftStatus`. */
export function DraftSummary({ thumbnail, title, caption, status, savedAt }) {
  const { message, ...pillProps } = status;
  return (
    <>
      <Row gap="md">
        {thumbnail}
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(caption) && <AppText variant="caption">{caption}</AppText>}
        </Column>
      </Row>
      <Column gap="sm" aria-live="polite">
        <Row justify="space-between">
          <StatusPill {...pillProps} />
          <AppText variant="caption">{formatRelativeTime(savedAt)}</AppText>
        </Row>
        <AppText variant="caption" color={status.tone === 'danger' ? 'danger' : 'text'}>
          {message}
        </AppText>
      </Column>
    </>
  );
}

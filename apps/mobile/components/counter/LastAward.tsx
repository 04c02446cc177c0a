import { withinUndoWindow } from '@loyalty/shared/rules/awards';
import type { ReactElement } from 'react';
import { Button, Row, showToast, Text, useAnnouncement } from '@/components/ui';
import { useQueuedEntries } from '@/hooks/counter/queue';
import { useFormat, useT } from '@/i18n';
import { undoLastAward, useLastAwardStore, type MadeAward } from '@/services/counter/device-queue';
import { undoes } from '@/services/award-queue/entries';
import { makeStyles } from '@/theme';

function LastAwardRow({ award: { note, undone } }: { award: MadeAward }): ReactElement {
  const t = useT();
  const styles = useStyles();
  const points = useFormat().signed(note.points);
  const summary = note.customerName ? t('counter.pointsTo', { points, name: note.customerName }) : points;
  const message = t(undone ? 'counter.lastUndone' : 'counter.last', { summary });
  useAnnouncement(message);
  const undo = (): void => {
    undoLastAward().catch(() => showToast(t('counter.notStored'), { tone: 'error' }));
  };
  return (
    <Row role="status" style={styles.row}>
      <Text weight="medium" style={styles.message}>
        {message}
      </Text>
      {!undone && <Button small variant="ghost" label={t('common.undo')} onPress={undo} />}
    </Row>
  );
}

/** Shown for as long as the award can be undone. A refused award or undo shows among the failures instead. */
export function LastAward({ branchId, now }: { branchId: string; now: number }): ReactElement | null {
  const last = useLastAwardStore((state) => state.last);
  const entries = useQueuedEntries();
  if (last?.branchId !== branchId || !withinUndoWindow(last.occurredAt, now)) return null;
  const refused = entries.some(
    (entry) => entry.failure && (entry.request.id === last.id || undoes(entry, last.id)),
  );
  return refused ? null : <LastAwardRow key={last.id} award={last} />;
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  row: {
    minHeight: size.control,
    paddingStart: space.lg,
    paddingEnd: space.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.page,
  },
  message: { flex: 1, paddingVertical: space.sm },
}));

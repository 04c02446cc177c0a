import { planHasLapsed } from '@loyalty/shared/contracts/refusal';
import { planLapsed } from '@loyalty/shared/rules/plans';
import { boostPercentAt } from '@loyalty/shared/rules/points';
import { SECOND_MS } from '@loyalty/shared/rules/time';
import { useRef, type ReactElement } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { QueryState } from '@/components/feedback/QueryState';
import { RequestError } from '@/components/feedback/RequestError';
import { CounterCodePanel } from '@/components/redemptions/CounterCodePanel';
import { Notice, Screen, useBottomInset } from '@/components/ui';
import { useServerNow } from '@/hooks/api/server-now';
import { useCounterSetup } from '@/hooks/counter/queries';
import { useScans, type Scan } from '@/hooks/counter/scans';
import { useLanguage, useT } from '@/i18n';
import { refusalError } from '@/services/api/api-error';
import { useWorkplace } from '@/stores/mode';
import { makeStyles, ThemeScope } from '@/theme';
import { BracketButtons } from './BracketButtons';
import { CodeField } from './CodeField';
import { CustomerPanel } from './CustomerPanel';
import { LastAward } from './LastAward';
import { QueuedAwards } from './QueuedAwards';
import { Scanner } from './Scanner';
import { TodaysAwards } from './TodaysAwards';

export function Counter(): ReactElement {
  const t = useT();
  const styles = useStyles();
  const language = useLanguage();
  const paddingBottom = useBottomInset();
  const branchId = useWorkplace().branch.id;
  const setup = useCounterSetup(branchId);
  const now = useServerNow(SECOND_MS);
  const { scan, onCamera, onField, finish } = useScans();
  const field = useRef<TextInput>(null);
  const lapsed = planLapsed(setup.data?.lapsesAt ?? null, now);
  const input = scan?.input;
  const serving = input !== undefined && input.kind !== 'foreign';

  function readyForNext(served: Scan): void {
    finish(served);
    // Only a keyboard-wedge scanner types a whole QR token, and it needs the field for the next card.
    const wedged =
      served.source === 'field' && served.input.kind === 'card' && 'qrToken' in served.input.card;
    if (wedged) field.current?.focus();
  }

  return (
    <Screen bleed wide scroll={false}>
      <View style={styles.fill}>
        <ThemeScope scheme="dark">
          <Scanner compact={serving} onScan={onCamera}>
            <CodeField ref={field} onSubmit={onField} />
          </Scanner>
        </ThemeScope>
        <View style={styles.panel}>
          <ScrollView
            key={scan?.serial}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ paddingBottom }}
          >
            <View style={styles.content}>
              {lapsed && <RequestError error={refusalError(planHasLapsed, language)} />}
              {scan && input?.kind === 'foreign' && (
                <Notice
                  tone="error"
                  message={t(scan.source === 'camera' ? 'counter.foreignQr' : 'counter.foreignCode')}
                  action={{ label: t('counter.dismiss'), onPress: () => finish(scan) }}
                />
              )}
              {scan && input?.kind === 'code' && (
                <CounterCodePanel branchId={branchId} code={input.code} onDone={() => readyForNext(scan)} />
              )}
              {scan && input?.kind === 'card' && (
                <CustomerPanel branchId={branchId} card={input.card} onClose={() => readyForNext(scan)}>
                  {(customer) => (
                    <QueryState query={setup}>
                      {({ brackets, campaigns }) => (
                        <BracketButtons
                          branchId={branchId}
                          card={input.card}
                          customer={customer}
                          brackets={brackets}
                          boostPercent={boostPercentAt(campaigns, branchId, now)}
                          disabled={lapsed}
                          onAwarded={() => readyForNext(scan)}
                        />
                      )}
                    </QueryState>
                  )}
                </CustomerPanel>
              )}
              <LastAward branchId={branchId} now={now} />
              {!serving && <QueuedAwards />}
              {!serving && <TodaysAwards branchId={branchId} />}
            </View>
          </ScrollView>
        </View>
      </View>
    </Screen>
  );
}

const useStyles = makeStyles(({ colors, radius, size, space }) => ({
  fill: { flex: 1 },
  panel: {
    flex: 1,
    marginTop: -radius.xl,
    overflow: 'hidden',
    borderTopStartRadius: radius.xl,
    borderTopEndRadius: radius.xl,
    backgroundColor: colors.card,
  },
  content: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    gap: space.gap,
    padding: space.gutter,
    paddingBottom: space.xxl,
  },
}));

import type { Period } from '@focus/core/stats/period';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';
import { useText } from '../../i18n/text';
import { offerPdf } from '../../platform/pdf';
import { requireMember } from '../../state/paywall';
import { store } from '../../state/store';
import { Button } from '../../ui/Button';
import { IconTile } from '../../ui/Icon';
import { Card, Column, Row } from '../../ui/layout';
import { Banner } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PeriodPicker } from '../stats/PeriodPicker';
import { reportText } from './text';

export function ReportSection(): ReactNode {
  const t = useText(reportText);
  const [period, setPeriod] = useState<Period>({ kind: 'month', back: 0 });
  const [status, setStatus] = useState<'idle' | 'working' | 'failed'>('idle');

  async function create(): Promise<void> {
    if (!requireMember('export')) return;
    setStatus('working');
    try {
      const { reportOf } = await import('./report-query');
      const { html, name } = await store.query(reportOf(period));
      await offerPdf(html, name);
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Card testID="report">
      <Row gap="md">
        <IconTile glyph={FileChartColumn} />
        <Column grow>
          <Text variant="label" level={3}>
            {t.section}
          </Text>
          <Text variant="caption" tone="muted">
            {t.sectionDetail}
          </Text>
        </Column>
      </Row>
      <PeriodPicker period={period} onChange={setPeriod} testID="report-period" />
      {status === 'failed' && <Banner tone="danger" text={t.failed} testID="report-failed" />}
      <Button
        kind="soft"
        label={t.create}
        busy={status === 'working'}
        onPress={create}
        testID="report-create"
      />
      {Platform.OS === 'web' && (
        <Text variant="caption" tone="muted" center>
          {t.printHint}
        </Text>
      )}
    </Card>
  );
}

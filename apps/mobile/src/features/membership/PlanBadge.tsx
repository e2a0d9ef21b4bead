import { memberStateOf } from '@focus/core/membership/member-state';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { defineText, useText } from '../../i18n/text';
import { useTimed } from '../../state/time';
import { Badge } from '../../ui/Badge';

const planText = defineText(
  { member: 'Member', unverified: 'Unverified', free: 'Free', lapsed: 'Free' },
  { member: '会员', unverified: '待验证', free: '免费版', lapsed: '免费版' },
);

export function PlanBadge(): ReactNode {
  const status = useTimed((state, now) => memberStateOf(state, now).status);
  const label = useText(planText)[status];
  if (status === 'member') return <Badge tone="gold" glyph={Crown} label={label} />;
  return <Badge tone="muted" label={label} />;
}

import { msg, t } from "@lingui/core/macro";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { PillToggle } from "@/components/ui/Choices";
import { chooseDate, DATE_ORDERS, type DateOrder, type WrittenDate } from "@/import/dateOrder";
import type { ImportPreview } from "@/import/importVisits";
import { formatDate } from "@/models/calendar";

const ORDER_NAMES = { dmy: msg`Day first`, mdy: msg`Month first` };

const formatAs = (date: WrittenDate, order: DateOrder) => formatDate(chooseDate(date, order) ?? "");

export const DateQuestion = ({ date, onAnswer }: { date: WrittenDate; onAnswer: (order: DateOrder) => void }) => (
  <Card title={t`Which date is “${{ written: date.written }}”?`}>
    <AppText tone="muted">{t`This file does not make clear whether the day or the month comes first.`}</AppText>
    {DATE_ORDERS.map((order) => (
      <Button key={order} label={formatAs(date, order)} look="tinted" onPress={() => onAnswer(order)} />
    ))}
  </Card>
);

interface Props {
  preview: ImportPreview;
  order: DateOrder | null;
  onChange: (order: DateOrder) => void;
}

export function DateOrderCard({ preview: { example, exceptions }, order, onChange }: Props) {
  if (!example || !order) return null;
  const [exception] = exceptions;
  return (
    <Card title={t`Dates`}>
      <PillToggle label={t`Order of dates`} options={DATE_ORDERS} nameOf={(one) => t(ORDER_NAMES[one])} value={order} onChange={onChange} />
      {example !== exception && <AppText>{t`“${{ written: example.written }}” is read as ${{ date: formatAs(example, order) }}.`}</AppText>}
      {exception && (
        <AppText tone="muted">
          {t`A date that cannot be in this order is read the other way: “${{ written: exception.written }}” is ${{ date: formatAs(exception, order) }}.`}
        </AppText>
      )}
    </Card>
  );
}

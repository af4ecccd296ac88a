import { NAME_FIELD } from '@curbloop/domain/messaging/messages';
import { REPORT_REASONS } from '@curbloop/domain/messaging/reports';
import { DELIVERY_REASONS } from '@curbloop/domain/notices/deliveries';
import { describeBins } from '@curbloop/domain/plans';
import { describeSkipReason } from '@curbloop/domain/schedule/jobs';
import { ACTION_INPUTS } from '@curbloop/domain/schemas/dispatch';
import { useTranslation } from 'react-i18next';

import { BinsField } from '../../../components/customers';
import {
  EmptyState,
  FormSheet,
  ListRow,
  Menu,
  QueryState,
  Sheet,
  TextField,
} from '../../../components/ui';
import { useCustomer } from '../../../hooks/customers';
import { useFormat } from '../../../hooks/data';
import { useCustomerThread } from '../../../hooks/messages';
import { useRouteDay } from '../../../hooks/routes';
import { useSkipReasons } from '../../../hooks/schedule';
import { useZodForm } from '../../../hooks/ui';
import { WriteSheet } from './WriteSheet';

/** A form starts from a record, so its sheet waits for that. */
function Loaded({ query, sheet: { title, subtitle, onClose }, children }) {
  if (query.data) return children(query.data);

  return (
    <Sheet title={title} subtitle={subtitle} onClose={onClose}>
      <QueryState query={query} compact />
    </Sheet>
  );
}

function QuestionSheet({ report, sheet, thread }) {
  const { t } = useTranslation();
  const barrier = DELIVERY_REASONS[thread?.textBarrier];

  return (
    <WriteSheet
      {...sheet}
      name={thread?.name}
      textBarrier={barrier && t(barrier)}
      suggestion={t(REPORT_REASONS[report.reason].question, {
        firstName: NAME_FIELD,
      })}
    />
  );
}

function CustomerQuestionSheet({ report, sheet }) {
  return (
    <Loaded query={useCustomerThread(report.customerId)} sheet={sheet}>
      {(thread) => (
        <QuestionSheet report={report} sheet={sheet} thread={thread} />
      )}
    </Loaded>
  );
}

function MoveSheet({ report, sheet, onChoose }) {
  const { t } = useTranslation();
  const day = useRouteDay(report.date);
  const others = day.data?.routes.filter(({ id }) => id !== report.routeId);

  return (
    <Sheet {...sheet}>
      <QueryState query={day} compact>
        <Menu plain>
          {others?.map(({ id, truckName, driverName, status }) => (
            <ListRow
              key={id}
              icon="truck-outline"
              title={truckName}
              hint={
                status === 'draft'
                  ? t('{{name}} · not published yet', { name: driverName })
                  : driverName
              }
              onPress={() => onChoose({ routeId: id })}
            />
          ))}
        </Menu>

        {others?.length === 0 && (
          <EmptyState
            compact
            icon="truck-outline"
            title={t('No other route that day')}
            message={t('Send the stop to the end, or open it to reschedule.')}
          />
        )}
      </QueryState>
    </Sheet>
  );
}

function SkipSheet({ sheet, onChoose }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Sheet {...sheet}>
      <QueryState query={useSkipReasons()} compact>
        {({ items }) => (
          <Menu plain>
            {items.map(({ label, feeCents }) => (
              <ListRow
                key={label}
                title={describeSkipReason(label, t)}
                hint={
                  feeCents > 0
                    ? t('The customer is told, and charged {{fee}}', {
                        fee: format.money(feeCents),
                      })
                    : t('The customer is told, and not charged')
                }
                onPress={() => onChoose({ reason: label })}
              />
            ))}
          </Menu>
        )}
      </QueryState>
    </Sheet>
  );
}

function BinsForm({ report, sheet, customer }) {
  const { t } = useTranslation();
  const form = useZodForm(ACTION_INPUTS.correct_bins, {
    bins: report.bins ?? customer.bins,
  });

  return (
    <FormSheet {...sheet} form={form}>
      <BinsField
        control={form.control}
        name="bins"
        label={t('Bins')}
        hint={t('On file: {{bins}}. The price follows the number of bins.', {
          bins: describeBins(customer.bins, t),
        })}
      />
    </FormSheet>
  );
}

function GateCodeForm({ sheet, customer }) {
  const { t } = useTranslation();
  const form = useZodForm(ACTION_INPUTS.set_gate_code, {
    gateCode: customer.gateCode ?? '',
  });

  return (
    <FormSheet {...sheet} form={form}>
      <TextField
        control={form.control}
        name="gateCode"
        label={t('Gate code')}
        hint={t("It shows on the driver's stop, and never in a message.")}
      />
    </FormSheet>
  );
}

function CustomerForm({ as: Form, ...props }) {
  return (
    <Loaded query={useCustomer(props.report.customerId)} sheet={props.sheet}>
      {(customer) => <Form {...props} customer={customer} />}
    </Loaded>
  );
}

/** The sheets of those answers to a report that need more than a tap. */
export const ANSWER_SHEETS = {
  message: (props) =>
    props.report.customerId ? (
      <CustomerQuestionSheet {...props} />
    ) : (
      <QuestionSheet {...props} />
    ),
  move: MoveSheet,
  skip: SkipSheet,
  correct_bins: (props) => <CustomerForm as={BinsForm} {...props} />,
  set_gate_code: (props) => <CustomerForm as={GateCodeForm} {...props} />,
};

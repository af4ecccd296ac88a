import { MessageText, ReportCard } from '../../components/messages';
import { useReportsOn } from '../../hooks/messages';

/** What came of a `job`'s reports, or those on a `route` that are still open. */
export function ReportCards({ job, route }) {
  const reports = useReportsOn(job ? { jobId: job.id } : { routeId: route.id });

  return reports
    .filter(({ status }) => job || status !== 'resolved')
    .map((report) => (
      <ReportCard key={report.id} report={report}>
        <MessageText text={report.note} />
      </ReportCard>
    ));
}

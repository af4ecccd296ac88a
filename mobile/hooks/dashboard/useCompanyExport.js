import { reportsApi } from '../../services/api/reports';
import { useMe, useToday } from '../data';
import { useDownload } from '../files';

export function useCompanyExport() {
  const { company } = useMe();
  const today = useToday();

  return useDownload(reportsApi.exportCompany, {
    name: `${company.slug}-${today}.zip`,
    type: 'application/zip',
  });
}

import { flyerHtml } from '@curbloop/domain/enrollment/flyer';
import { msg } from '@curbloop/domain/language';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { enrollmentApi } from '../../services/api/enrollment';
import { useAction, useFormat, useMe } from '../data';
import { useInlineImage } from '../files';

export const useEnrollmentChoices = () =>
  useQuery({
    queryKey: ['enrollment', 'choices'],
    queryFn: enrollmentApi.choices,
  });

export const useChangeEnrollment = () =>
  useAction(enrollmentApi.change, {
    refetch: ['enrollment'],
    done: msg('Saved'),
    scope: { id: 'enrollment' },
  });

export const useFunnel = (days) =>
  useQuery({
    queryKey: ['enrollment', 'funnel', days],
    queryFn: () => enrollmentApi.funnel(days),
    placeholderData: keepPreviousData,
  });

/** The flyer's page, once its logo has loaded. */
export function useFlyer({ plans, url }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { company } = useMe();

  const logo = useInlineImage(company.logoUrl);

  return logo.isLoading
    ? null
    : flyerHtml({ company, logo: logo.data, plans, url }, { t, format });
}

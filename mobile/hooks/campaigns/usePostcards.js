import { drawPostcard } from '@curbloop/domain/campaigns/postcard/draw';
import { joinPath } from '@curbloop/domain/enrollment/signup';
import { msg } from '@curbloop/domain/language';
import { batchInput } from '@curbloop/domain/schemas/campaigns';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { Image } from 'react-native';

import { i18n, translatorFor } from '../../localization';
import { campaignsApi } from '../../services/api/campaigns';
import { useAction, useFormat, useMe } from '../data';
import { useInlineImage } from '../files';
import { usePreview } from '../forms';

const refetch = ['campaigns'];

const englishOnly = i18n.getFixedT('en');

const aspectOf = (uri) =>
  new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve(width / height), reject),
  );

const useAspect = (url, uri) =>
  useQuery({
    queryKey: ['media', 'aspect', url],
    queryFn: () => aspectOf(uri),
    enabled: Boolean(uri),
    staleTime: Infinity,
  });

const useTranslator = (language) =>
  useQuery({
    queryKey: ['translator', language],
    queryFn: () => translatorFor(language),
    staleTime: 'static',
  });

/**
 * `draw(design)` gives a card's sides, and `translate` is for the card's own
 * language. Until `isComplete` they may lack pictures, or be in English.
 */
export function usePostcardArt({ language, photoUrl, link }) {
  const format = useFormat();
  const { company, appUrl } = useMe();

  const pictures = [useInlineImage(photoUrl), useInlineImage(company.logoUrl)];
  const [photo, logo] = pictures.map(({ data }) => data);
  const aspect = useAspect(company.logoUrl, logo).data ?? 1;

  const translator = useTranslator(language);
  const translate = translator.data ?? englishOnly;

  const parts = [...pictures, translator];
  const failedPart = parts.find(({ isError }) => isError);

  const draw = useCallback(
    (design) =>
      drawPostcard(design, {
        company,
        link: link ?? appUrl + joinPath(company.slug),
        photo: photo && { href: photo },
        logo: logo && { href: logo, aspect },
        t: translate,
        format,
      }),
    [company, link, appUrl, photo, logo, aspect, translate, format],
  );

  return {
    draw,
    translate,
    isComplete: !failedPart && !parts.some(({ isLoading }) => isLoading),
    failedPart,
  };
}

export const useBatch = (id) =>
  useQuery({
    queryKey: ['postcard-batches', id],
    queryFn: () => campaignsApi.getBatch(id),
    staleTime: 0,
  });

export const useBatchPreview = (form) =>
  usePreview('postcard-batch', campaignsApi.previewBatch, batchInput, form);

export const useCreateBatch = () =>
  useAction(campaignsApi.createBatch, { refetch });

export const useDeleteBatch = () =>
  useAction(campaignsApi.removeBatch, { refetch, done: msg('Batch deleted') });

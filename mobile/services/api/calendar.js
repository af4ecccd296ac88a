import { api, company } from './client';

export const calendarApi = {
  get: (range) => api.get(company('/calendar'), range),
  previewDayMove: (body) => api.post(company('/day-moves/preview'), body),
  moveDay: (body) => api.post(company('/day-moves'), body),
  closures: () => api.get(company('/closures')),
  previewClosure: (body) => api.post(company('/closures/preview'), body),
  addClosure: (body) => api.post(company('/closures'), body),
  removeClosure: (id) => api.delete(company(`/closures/${id}`)),
};

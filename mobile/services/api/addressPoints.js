import { api, company } from './client';

export const addressPointsApi = {
  summary: () => api.get(company('/address-points')),
  dots: (near) => api.get(company('/address-points/dots'), near),
  upload: (file, options) =>
    api.upload(company('/address-points'), file, options),
  removeFile: (id) => api.delete(company(`/address-files/${id}`)),
};

export const pinsApi = {
  approximate: (page) => api.get(company('/customers/approximate-pins'), page),
  move: ({ customerId, ...pin }) =>
    api.put(company(`/customers/${customerId}/pin`), pin),
};

import {api, paged} from './api';

export const {getConsultations, requestConsultation, changeConsultationStatus} =
  api.enhanceEndpoints({addTagTypes: ['Consultations']}).injectEndpoints({
    endpoints: build => ({
      getConsultations: build.infiniteQuery({
        ...paged(() => ({url: '/consultations'})),
        extraOptions: {saved: 'private'},
        providesTags: ['Consultations'],
      }),
      requestConsultation: build.mutation({
        query: data => ({url: '/consultations', method: 'POST', data}),
        invalidatesTags: ['Consultations'],
      }),
      changeConsultationStatus: build.mutation({
        query: ({id, ...data}) => ({
          url: `/consultations/${id}`,
          method: 'PATCH',
          data,
        }),
        invalidatesTags: ['Consultations'],
      }),
    }),
  }).endpoints;

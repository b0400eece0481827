import {api} from './api';

export const {checkHealth} = api.injectEndpoints({
  endpoints: build => ({checkHealth: build.mutation({query: () => '/health'})}),
}).endpoints;

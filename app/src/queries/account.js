import {api} from './api';

const post = url => ({query: data => ({url, method: 'POST', data})});

export const {
  signIn,
  signUp,
  resetPassword,
  changePassword,
  revokeToken,
  getMe,
  deleteAccount,
} = api.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation(post('/auth/login')),
    signUp: build.mutation(post('/auth/signup')),
    resetPassword: build.mutation(post('/auth/reset-password')),
    changePassword: build.mutation(post('/me/password')),
    // Sent after the phone has forgotten the token, so it carries its own.
    revokeToken: build.mutation({
      query: token => ({
        url: '/auth/logout',
        method: 'POST',
        headers: {Authorization: `Bearer ${token}`},
      }),
    }),
    getMe: build.query({query: () => '/me', providesTags: ['Me']}),
    deleteAccount: build.mutation({
      query: () => ({url: '/me', method: 'DELETE'}),
    }),
  }),
}).endpoints;

import {createSlice} from '@reduxjs/toolkit';

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: {offline: false},
  reducers: {
    offlineChanged(connection, {payload: offline}) {
      connection.offline = offline;
    },
  },
  selectors: {selectOffline: connection => connection.offline},
});

export const {offlineChanged} = connectionSlice.actions;
export const {selectOffline} = connectionSlice.selectors;

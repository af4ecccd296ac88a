const leaveToCookie = async () => undefined;

/** The server keeps a browser's token in a cookie that scripts can't read. */
export const refreshToken = {
  requestHeaders: { 'X-Refresh-Cookie': '1' },
  read: leaveToCookie,
  save: leaveToCookie,
  forget: leaveToCookie,
};

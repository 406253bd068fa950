export function createAccountApi(http) {
  return {
    signUp: (input) => http.post('/auth/signup', input),
    signInWithPassword: (input) => http.post('/auth/login', input),
    requestSignInCode: (input) => http.post('/auth/code/request', input),
    signInWithCode: (input) => http.post('/auth/code/verify', input),
    revokeSession: (token) =>
      http.post('/auth/logout', undefined, { headers: { Authorization: `Bearer ${token}` } }),
    getAccount: () => http.get('/me'),
    updateProfile: (input) => http.patch('/me', input),
    changePassword: (input) => http.put('/me/password', input),
    deleteAccount: () => http.delete('/me'),
  };
}

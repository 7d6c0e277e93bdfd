// The calls that JavaScript makes to the native web view.
export const webViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

export const dispatchCommand = jest.fn();

/** The state behind the HealthKit and Health Connect modules. Both hold the samples of the stand-in. */
export const healthStore = {
  isAvailable: true,
  /** Answers the system's prompt. */
  showPrompt: jest.fn<boolean, []>(),
  /** The user's answer for each type that a prompt has covered. */
  answers: new Map<string, boolean>(),
};

beforeEach(() => {
  healthStore.isAvailable = true;
  healthStore.showPrompt.mockReset().mockReturnValue(true);
  healthStore.answers.clear();
});

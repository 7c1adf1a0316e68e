export const addClockRollbackToRecording = `
  UPDATE key_values SET value = json_insert(value, '$.clockRollbackMs', 0)
  WHERE key = 'recorder.recording';
`;

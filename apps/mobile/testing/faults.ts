/** Makes every statement that matches `pattern` fail, as it does when the disk is full. */
export function failStatements(connection, pattern: RegExp) {
  const { runStatement } = connection;
  return jest
    .spyOn(connection, 'runStatement')
    .mockImplementation((statement, parameters) =>
      pattern.test(statement)
        ? Promise.reject(new Error('database or disk is full'))
        : runStatement(statement, parameters),
    );
}

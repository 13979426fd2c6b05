/** Runs a scheduled job in each company. A failure in one delays no other, and the next run repeats its work. */
export async function runForEachCompany(
  companies: readonly { id: string }[],
  runJob: (companyId: string) => Promise<void>,
): Promise<void> {
  const errors: unknown[] = [];
  for (const { id } of companies) await runJob(id).catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw new AggregateError(errors, `The job failed in ${errors.length} companies`);
}

export type Result<Value, Failure> =
  { ok: true; value: Value; error?: undefined } | { ok: false; value?: undefined; error: Failure };

export function createSuccess<Value>(value: Value): Result<Value, never> {
  return { ok: true, value };
}

export function createFailure<const Failure>(error: Failure): Result<never, Failure> {
  return { ok: false, error };
}

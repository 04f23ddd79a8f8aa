export interface Success {
  ok: true;
  changed: boolean;
  notice?: string;
  undo?: () => Promise<Outcome>;
}

export interface Failure {
  ok: false;
  problem: string;
  /** Nothing was wrong with the change itself, so trying it again may work. */
  canRetry?: boolean;
}

/** How a change ended. */
export type Outcome = Success | Failure;

export const NOT_SAVED: Failure = {
  ok: false,
  problem: 'Не удалось сохранить, изменение отменено. Проверьте, есть ли свободное место',
  canRetry: true,
};

export const READ_ONLY: Failure = {
  ok: false,
  problem: 'Часть данных не прочитана. Сначала выберите на главном экране, что с ней делать',
};

export const ELSEWHERE: Failure = { ok: false, problem: 'Изменение не сохранено: дневник открыт в другой вкладке' };

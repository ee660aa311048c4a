import { API_LIMITS } from '@/types/apiLimits';
import type { LocalDate, LocalTime } from '@/types/dates';
import { memoizeByValue } from '@/utils/memoizeByValue';
import { convertUnit } from '@/utils/units';

import type { ColumnField } from './columnFields';
import { parseDate, parseTime, splitDateCell } from './dateCells';
import type { Header } from './headers';
import {
  type ImportContext,
  type KeyedRecord,
  type ProblemCode,
  UnreadableError,
} from './importTypes';
import { isBlankCell, parseQuantity, type Quantity } from './numberCells';
import { EXCHANGE_UNITS, takesUnitColumn } from './questions';
import type { TableSettings } from './tableSettings';

/** Converts the row that its `RowReader` is on. */
export type RowConverter = () => KeyedRecord[];

/** The apostrophe with which an export stops a spreadsheet from running a text as a formula. */
const FORMULA_ESCAPE = /^'(?=[=+\-@])/;
const YES = /^(y|yes|true|1|x|ja|s[ií]|oui)$/i;
const NO = /^(|n|no|false|0|nein|non)$/i;
const MAX_QUOTED_LENGTH = 40;

/** Reads the cells of one row after another. Each method throws `UnreadableError` for a bad cell. */
export class RowReader {
  private cells: readonly string[] = [];
  private previousDateCell = '';
  // A long table repeats few values, and parsing them is most of its cost.
  private readonly parseQuantity = memoizeByValue((text: string) =>
    parseQuantity(text, this.settings.decimalSeparator ?? '.'),
  );
  private readonly parseTime = memoizeByValue(parseTime);
  private readonly parseDateCell = memoizeByValue((cell: string) => {
    const { dateText, timeText } = splitDateCell(cell);
    const date = parseDate(dateText, this.settings.dateOrder ?? 'dayFirst', this.context.today);
    return { date, time: parseTime(timeText) };
  });

  constructor(
    readonly headers: readonly Header[],
    readonly settings: TableSettings,
    readonly context: ImportContext,
  ) {}

  moveToRow(cells: readonly string[]): void {
    this.cells = cells;
    this.previousDateCell = this.getCell(this.findColumn('date')) || this.previousDateCell;
  }

  /** -1 without one, and such a column's cells are blank. */
  readonly findColumn = memoizeByValue((field: ColumnField) => this.settings.fields.indexOf(field));

  getCell(column: number): string {
    return this.cells[column]?.trim() ?? '';
  }

  createError(code: ProblemCode, column: number): UnreadableError {
    const cell = this.getCell(column);
    return new UnreadableError(code, {
      column: this.headers[column]?.text ?? '',
      cell: cell.length > MAX_QUOTED_LENGTH ? `${cell.slice(0, MAX_QUOTED_LENGTH)}…` : cell,
    });
  }

  readText(field: ColumnField, maxLength: number): string {
    const column = this.findColumn(field);
    const text = this.getCell(column).replace(FORMULA_ESCAPE, '');
    if (text.length > maxLength) throw this.createError('tooLong', column);
    return text;
  }

  readName(field: ColumnField): string {
    const name = this.readText(field, API_LIMITS.maxNameLength).replace(/\s+/g, ' ');
    if (name === '') throw this.createError('blank', this.findColumn(field));
    return name;
  }

  readFlag(field: ColumnField): boolean {
    const column = this.findColumn(field);
    if (NO.test(this.getCell(column))) return false;
    if (YES.test(this.getCell(column))) return true;
    throw this.createError('invalidFlag', column);
  }

  readDate(): LocalDate {
    const { today, birthDate = '' } = this.context;
    const column = this.findColumn('date');
    const cell = this.settings.repeatsDates ? this.previousDateCell : this.getCell(column);
    if (cell === '') throw this.createError('blank', column);
    const { date } = this.parseDateCell(cell);
    if (!date) throw this.createError('invalidDate', column);
    if (date > today) throw this.createError('futureDate', column);
    if (date < birthDate) throw this.createError('beforeBirth', column);
    return date;
  }

  /** From the time column, or else from the end of the date. */
  readTime(): LocalTime | null {
    const [column, dateColumn] = [this.findColumn('time'), this.findColumn('date')];
    if (!isBlankCell(this.getCell(column))) {
      const time = this.parseTime(this.getCell(column));
      if (time === null) throw this.createError('invalidTime', column);
      return time;
    }
    const { time } = this.parseDateCell(this.getCell(dateColumn));
    // A spreadsheet writes a date alone with a time of midnight.
    return time === '00:00' ? null : time;
  }

  /**
   * Null for a blank cell. The unit is from the cell, the row's unit column, the header or the
   * user's answer, in that order. `text` stands in for a cell that holds more than a quantity.
   */
  readQuantity(column: number, text = this.getCell(column)): Quantity | null {
    const quantity = this.parseQuantity(text);
    if (quantity === 'invalid') throw this.createError('invalidNumber', column);
    if (quantity === null || quantity.unit !== '') return quantity;
    return {
      value: quantity.value,
      isEstimated: quantity.isEstimated,
      unit: this.getColumnUnit(column),
    };
  }

  convertQuantity(column: number, { value, unit }: Quantity, toUnit: string): number {
    const exchangeSize = EXCHANGE_UNITS[unit];
    const converted = exchangeSize ? value * exchangeSize : convertUnit(value, unit, toUnit);
    if (converted === null) throw this.createError('wrongUnit', column);
    return converted;
  }

  private getColumnUnit(column: number): string {
    const { fields, units } = this.settings;
    const rowUnit = takesUnitColumn(fields[column] ?? null)
      ? this.getCell(this.findColumn('unit'))
      : '';
    return rowUnit || (this.headers[column]?.unit ?? units[column] ?? '');
  }
}

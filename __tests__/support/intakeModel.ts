/** An independent model of a profile's phenylalanine. It imports none of the app's calculations. */
export class IntakeModel {
  /** Milligrams per 100 g, by food name. */
  foods = { Pasta: 30, Crackers: 120 };
  entries = [];
  limits = [{ date: '', milligrams: 300 }];

  clone() {
    return Object.assign(new IntakeModel(), JSON.parse(JSON.stringify(this)));
  }

  /** The bake is 100 g of pasta and 100 g of crackers. */
  getPer100g(name) {
    return name === 'Bake' ? (this.foods.Pasta + this.foods.Crackers) / 2 : this.foods[name];
  }

  addEntry(name, grams, date) {
    this.entries.push({ name, grams, date, per100g: this.getPer100g(name) });
  }

  setLimit(date, milligrams) {
    this.limits = [...this.limits.filter((limit) => limit.date !== date), { date, milligrams }];
  }

  /** Null for a day without entries. */
  getTotal(date) {
    const entries = this.entries.filter((entry) => entry.date === date);
    if (entries.length === 0) return null;
    return entries.reduce((sum, entry) => sum + Math.round((entry.per100g * entry.grams) / 100), 0);
  }

  getLimit(date) {
    const pastLimits = this.limits.filter((limit) => limit.date <= date);
    return pastLimits.reduce((latest, limit) => (limit.date > latest.date ? limit : latest))
      .milligrams;
  }
}

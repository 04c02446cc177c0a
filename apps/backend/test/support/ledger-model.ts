const HOUR = 3_600_000;

/** One customer as the rules describe them, sharing no code with the product. Shops are numbered. */
export class CustomerModel {
  private readonly points = [0, 0];
  private readonly visits: number[][] = [[], []];
  private codes: { shop: number; cost: number; expiresAt: number; id: string }[] = [];

  award(shop: number, basePoints: number, at: number) {
    const total = this.visits.flat().length;
    const twentieths = total >= 75 ? 30 : total >= 30 ? 25 : total >= 10 ? 22 : 20;
    const earned = Math.round((basePoints * twentieths) / 20);
    if (!this.visits[shop]!.some((visit) => Math.abs(visit - at) < 4 * HOUR)) this.visits[shop]!.push(at);
    this.points[shop]! += earned;
    return earned;
  }

  /** False if the points are gone. The newest codes give way to what is taken. */
  take(shop: number, points: number, now: number) {
    if (this.points[shop]! < points) return false;
    this.points[shop]! -= points;
    while (this.balance(shop, now).available < 0) this.close(this.open(shop, now).at(-1)!.id);
    return true;
  }

  open(shop: number, now: number) {
    return this.codes.filter((code) => code.shop === shop && now < code.expiresAt);
  }

  issue(shop: number, id: string, cost: number, now: number) {
    this.codes.push({ shop, id, cost, expiresAt: now + HOUR / 4 });
  }

  close(id: string) {
    this.codes = this.codes.filter((code) => code.id !== id);
  }

  balance(shop: number, now: number) {
    const points = this.points[shop]!;
    const available = this.open(shop, now).reduce((left, code) => left - code.cost, points);
    return { points, available, visits: this.visits[shop]!.length };
  }
}

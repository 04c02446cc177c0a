// The map's index. Only the database's own triggers write these tables.

model MapClock {
  onlyRow Boolean  @id @default(true) @map("only_row")
  asOf    DateTime @map("as_of") @db.Timestamptz

  @@map("map_clock")
}

model MapSchedule {
  businessId String   @id @map("business_id") @db.Uuid
  dueAt      DateTime @map("due_at") @db.Timestamptz

  @@map("map_schedule")
}

model MapPlace {
  lat        Float
  lng        Float
  businessId String   @map("business_id") @db.Uuid
  branchId   String   @map("branch_id") @db.Uuid
  shelf      Int
  category   Category
  inChain    Boolean  @map("in_chain")
  name       String
  words      String

  @@id([businessId, shelf, branchId])
  @@map("map_places")
}

model MapCell {
  latSum BigInt @map("lat_sum")
  lngSum BigInt @map("lng_sum")
  level  Int
  x      Int
  y      Int
  shelf  Int
  count  Int

  @@id([level, x, y, shelf])
  @@map("map_cells")
}

model MapNews {
  id         BigInt @id @default(autoincrement())
  businessId String @map("business_id") @db.Uuid
  lat        Float
  lng        Float

  @@map("map_news")
}

model MapChange {
  id          BigInt   @id @default(autoincrement())
  businessIds String[] @map("business_ids") @db.Uuid

  @@map("map_changes")
}

enum Category {
  cafe
  restaurant
  bakery
  bar
  grocery
  beauty
  fitness
  fashion
  books
  health
  services
  other

  @@map("category")
}

enum PlanId {
  starter
  growth
  multi

  @@map("plan_id")
}

enum PlanStatus {
  trial
  active
  past_due
  canceled

  @@map("plan_status")
}

enum StaffStatus {
  invited
  active
  removed

  @@map("staff_status")
}

model Business {
  id                   String     @id @default(uuid()) @db.Uuid
  ownerId              String     @map("owner_id") @db.Uuid
  name                 String
  category             Category
  description          String
  planId               PlanId     @map("plan_id")
  planStatus           PlanStatus @map("plan_status")
  lapsesAt             DateTime?  @map("lapses_at") @db.Timestamptz
  stripeCustomerId     String?    @unique @map("stripe_customer_id")
  stripeSubscriptionId String?    @map("stripe_subscription_id")
  ratingSum            Int        @default(0) @map("rating_sum")
  ratingCount          Int        @default(0) @map("rating_count")
  createdAt            DateTime   @map("created_at") @db.Timestamptz
  deletedAt            DateTime?  @map("deleted_at") @db.Timestamptz

  branches      Branch[]
  staff         StaffMember[]
  favourites    Favourite[]
  rewards       Reward[]
  events        Event[]
  mutes         Mute[]
  brackets      Bracket[]
  campaigns     Campaign[]
  redemptions   Redemption[]
  notifications Notification[]
  balances      Balance[]

  @@map("businesses")
}

model PastLapse {
  businessId String   @map("business_id") @db.Uuid
  lapsedAt   DateTime @map("lapsed_at") @db.Timestamptz
  restoredAt DateTime @map("restored_at") @db.Timestamptz

  @@id([businessId, lapsedAt])
  @@map("past_lapses")
}

model Branch {
  id         String    @id @default(uuid()) @db.Uuid
  businessId String    @map("business_id") @db.Uuid
  seq        BigInt    @default(autoincrement())
  name       String
  address    String
  lat        Float
  lng        Float
  timeZone   String    @map("time_zone")
  createdAt  DateTime  @map("created_at") @db.Timestamptz
  removedAt  DateTime? @map("removed_at") @db.Timestamptz

  business Business      @relation(fields: [businessId], references: [id])
  staff    StaffMember[]

  @@map("branches")
}

model StaffMember {
  id              String      @id @default(uuid()) @db.Uuid
  businessId      String      @map("business_id") @db.Uuid
  branchId        String      @map("branch_id") @db.Uuid
  userId          String?     @map("user_id") @db.Uuid
  emailCipher     String?     @map("email_cipher")
  emailHash       String?     @map("email_hash")
  status          StaffStatus
  inviteCodeHash  String?     @unique @map("invite_code_hash")
  inviteExpiresAt DateTime?   @map("invite_expires_at") @db.Timestamptz
  invitedAt       DateTime    @map("invited_at") @db.Timestamptz
  joinedAt        DateTime?   @map("joined_at") @db.Timestamptz
  removedAt       DateTime?   @map("removed_at") @db.Timestamptz

  business Business @relation(fields: [businessId], references: [id])
  branch   Branch   @relation(fields: [branchId], references: [id])
  user     User?    @relation(fields: [userId], references: [id])

  @@map("staff_members")
}

model Favourite {
  userId     String   @map("user_id") @db.Uuid
  businessId String   @map("business_id") @db.Uuid
  createdAt  DateTime @map("created_at") @db.Timestamptz

  business Business @relation(fields: [businessId], references: [id])

  @@id([userId, businessId])
  @@map("favourites")
}

// The SQL in ../migrations defines the database, with its constraints, indexes and triggers. These files
// describe its tables to the Prisma client, and a test keeps the two in step.

generator client {
  provider            = "prisma-client"
  output              = "../../src/generated/prisma"
  moduleFormat        = "esm"
  importFileExtension = ""
}

datasource db {
  provider = "postgresql"
}

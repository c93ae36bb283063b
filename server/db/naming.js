// Columns are snake_case in SQL and camelCase in JavaScript. Kysely's plugin does both halves, but
// it copies every query's whole tree to rename them; here they are renamed as they are compiled.
import { CamelCasePlugin, PostgresDialect, PostgresQueryCompiler } from 'kysely';

const names = new CamelCasePlugin({ maintainNestedObjectKeys: true });

class SnakeCaseCompiler extends PostgresQueryCompiler {
	compileUnwrappedIdentifier({ name }) {
		super.compileUnwrappedIdentifier({ name: names.snakeCase(name) });
	}
}

export class SnakeCaseDialect extends PostgresDialect {
	createQueryCompiler() {
		return new SnakeCaseCompiler();
	}
}

export const camelCaseRows = {
	transformQuery: ({ node }) => node,
	transformResult: (result) => names.transformResult(result),
};

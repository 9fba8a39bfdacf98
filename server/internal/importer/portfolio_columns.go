package importer

import "ulofix/server/internal/spreadsheet"

var (
	propertyNameColumn = &spreadsheet.Column{Name: "Property name", CanSpanRows: true, Aliases: []string{"Property", "Building", "Building name"}}
	addressColumn      = &spreadsheet.Column{Name: "Address", IsRequired: true, CanSpanRows: true, Aliases: []string{
		"Property address", "Street address", "Full address", "House address",
	}}
	ownerColumn = &spreadsheet.Column{Name: "Owner", CanSpanRows: true, Aliases: []string{
		"Owner name", "Owner's name", "Name of owner", "Property owner", "Landlord", "Landlord name", "Landlord's name", "Name of landlord",
	}}
	unitColumn = &spreadsheet.Column{Name: "Unit", Aliases: []string{
		"Unit label", "Unit name", "Unit no", "Unit number", "Flat", "Flat no", "Flat number", "Apartment", "Apartment no", "Shop no",
	}}
	tenantNameColumn = &spreadsheet.Column{Name: "Tenant name", Aliases: []string{"Tenant", "Tenant's name", "Name of tenant", "Occupant"}}
	emailColumn      = &spreadsheet.Column{Name: "Tenant email", Aliases: []string{"Tenant's email", "Tenant email address", "Email", "Email address", "Invite email"}}
	rentColumn       = &spreadsheet.Column{Name: "Rent", Aliases: []string{
		"Rent amount", "Current rent", "Annual rent", "Yearly rent", "Rent per annum", "Rent/annum", "Rent per year", "Rent/year", "Rent p.a.",
		"Monthly rent", "Rent per month", "Rent/month",
	}}
	cycleColumn = &spreadsheet.Column{Name: "Rent cycle", Aliases: []string{"Cycle", "Frequency", "Rent frequency", "Payment frequency"}}
	startColumn = &spreadsheet.Column{Name: "Start date", Aliases: []string{
		"Start", "Lease start", "Lease start date", "Tenancy start", "Tenancy start date", "Commencement", "Commencement date",
	}}
	endColumn = &spreadsheet.Column{Name: "End date", Aliases: []string{
		"End", "Lease end", "Lease end date", "Tenancy end", "Tenancy end date", "Expiry", "Expiry date", "Expiration date",
	}}
	paidColumn = &spreadsheet.Column{Name: "Rent paid so far", Aliases: []string{"Rent paid", "Paid", "Paid so far", "Amount paid"}}

	// A row describes a lease if it fills any of leaseColumns, unless one says "Vacant".
	leaseColumns = []*spreadsheet.Column{tenantNameColumn, emailColumn, rentColumn, startColumn, endColumn, paidColumn}

	portfolioDefinition = definition{
		columns: []*spreadsheet.Column{
			propertyNameColumn, addressColumn, ownerColumn, unitColumn,
			tenantNameColumn, emailColumn, rentColumn, cycleColumn, startColumn, endColumn, paidColumn,
		},
		exampleRows: [][]string{
			{
				"Example Court", "12 Herbert Macaulay Way, Yaba, Lagos", "", "Flat 1",
				"Ada Obi", "ada@example.com", "₦1,200,000", "Yearly", "1 Jan 2027", "31 Dec 2027", "₦900,000",
			},
			{"Example Court", "12 Herbert Macaulay Way, Yaba, Lagos", "", "Flat 2", "", "", "", "", "", "", ""},
		},
		buildPlan: buildPortfolioPlan,
	}
)

package importer

import "ulofix/server/internal/spreadsheet"

var (
	propertyNameColumn = &spreadsheet.Column{Name: "Property name", Aliases: []string{"Property", "Building", "Building name"}}
	addressColumn      = &spreadsheet.Column{Name: "Address", IsRequired: true, Aliases: []string{"Property address", "Street address", "Full address"}}
	ownerColumn        = &spreadsheet.Column{Name: "Owner", Aliases: []string{"Owner name", "Owner's name", "Landlord", "Landlord name", "Landlord's name"}}
	unitColumn         = &spreadsheet.Column{Name: "Unit", Aliases: []string{
		"Unit label", "Unit name", "Unit no", "Unit number", "Flat", "Flat no", "Flat number", "Apartment",
	}}
	tenantNameColumn = &spreadsheet.Column{Name: "Tenant name", Aliases: []string{"Tenant", "Tenant's name", "Name of tenant", "Occupant"}}
	emailColumn      = &spreadsheet.Column{Name: "Tenant email", Aliases: []string{"Tenant's email", "Tenant email address", "Email", "Email address", "Invite email"}}
	rentColumn       = &spreadsheet.Column{Name: "Rent", Aliases: []string{
		"Rent amount", "Annual rent", "Yearly rent", "Rent per annum", "Rent per year", "Rent p.a.", "Monthly rent", "Rent per month",
	}}
	cycleColumn = &spreadsheet.Column{Name: "Rent cycle", Aliases: []string{"Cycle", "Frequency", "Rent frequency", "Payment frequency"}}
	startColumn = &spreadsheet.Column{Name: "Start date", Aliases: []string{"Start", "Lease start", "Lease start date", "Commencement", "Commencement date"}}
	endColumn   = &spreadsheet.Column{Name: "End date", Aliases: []string{"End", "Lease end", "Lease end date", "Expiry", "Expiry date", "Expiration date"}}
	paidColumn  = &spreadsheet.Column{Name: "Rent paid so far", Aliases: []string{"Rent paid", "Paid", "Paid so far", "Amount paid"}}

	// A row describes a lease if it fills any of leaseColumns.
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
